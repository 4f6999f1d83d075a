import { writeFile } from "node:fs/promises"

import { createWrappedLayout } from "@/music/engraving/wrapped-layout"

import { loadScore } from "./load-score"
import { engraveAllSystems, formatSvg } from "./score-svg"

const USAGE = "Usage: npm run render:score -- FILE OUTPUT.svg [PART_ID...]"
const PAGE_WIDTH_PX = 390
const PAGE_MARGIN_PX = 12

async function renderScore([filePath, outputPath, ...requestedPartIds]: string[]): Promise<void> {
  if (!filePath || !outputPath) throw new Error(USAGE)
  const notation = await loadScore(filePath)
  const layout = createWrappedLayout(notation, {
    partIds: requestedPartIds.length > 0 ? requestedPartIds : notation.parts.map((part) => part.id),
    width: PAGE_WIDTH_PX - 2 * PAGE_MARGIN_PX,
    scale: 1,
  })
  await writeFile(outputPath, formatSvg(engraveAllSystems(layout), PAGE_MARGIN_PX))
}

renderScore(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error)
  process.exitCode = 1
})
