import amazingGrace from "@/assets/scores/amazing-grace.musicxml"
import minuetInG from "@/assets/scores/minuet-in-g.musicxml"
import moLiHua from "@/assets/scores/mo-li-hua.musicxml"
import { consumePickedFiles, SAMPLE_SCORES_URL } from "@/modules/scores/import-sources"
import type { IncomingFile } from "@/services/incoming-files"
import type { Services } from "@/services/services"

const SAMPLE_SCORE_ASSETS = [minuetInG, moLiHua, amazingGrace]

/** Resolves the files that `url` names: the samples, the picker's, or those of another app. */
export async function openFiles(services: Services, url: string): Promise<IncomingFile[]> {
  const { incomingFiles } = services
  if (url === SAMPLE_SCORES_URL) {
    return Promise.all(SAMPLE_SCORE_ASSETS.map((asset) => incomingFiles.openAsset(asset)))
  }
  return consumePickedFiles(services, url) ?? incomingFiles.receiveFiles(url)
}
