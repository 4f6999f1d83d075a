export const LIBRARY_DIRECTORY = "scores"

/** Holds every file of one score, so that one deletion removes them all. */
export function getScoreDirectory(scoreId: string): string {
  return `${LIBRARY_DIRECTORY}/${scoreId}`
}

export function getOriginalPath(scoreId: string): string {
  return `${getScoreDirectory(scoreId)}/original`
}

export function getOutlineCachePath(scoreId: string): string {
  return `${getScoreDirectory(scoreId)}/cache/outline.jsonl`
}

export function getPartCachePath(scoreId: string, partId: string): string {
  return `${getScoreDirectory(scoreId)}/cache/${partId}.jsonl`
}

export function getBackupDirectory(scoreId: string): string {
  return `${getScoreDirectory(scoreId)}/backup`
}

export function getBackupPath(scoreId: string): string {
  return `${getBackupDirectory(scoreId)}/record.json`
}
