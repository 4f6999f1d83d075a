/** Italian in every language, as in printed music. */
const TEMPO_NAMES = [
  { name: "Grave", maxBpm: 39 },
  { name: "Largo", maxBpm: 59 },
  { name: "Larghetto", maxBpm: 65 },
  { name: "Adagio", maxBpm: 75 },
  { name: "Andante", maxBpm: 107 },
  { name: "Moderato", maxBpm: 119 },
  { name: "Allegro", maxBpm: 155 },
  { name: "Vivace", maxBpm: 167 },
  { name: "Presto", maxBpm: 199 },
]

export function getTempoName(bpm: number): string {
  return TEMPO_NAMES.find(({ maxBpm }) => bpm <= maxBpm)?.name ?? "Prestissimo"
}
