import { readFileSync, writeFileSync } from "node:fs"
import path from "node:path"

import { range, round } from "es-toolkit/math"
import { mapValues } from "es-toolkit/object"
import { parse, type Font, type PathCommand } from "opentype.js"
import VexFlow from "vexflow/core"

// Usage: npm run generate:glyphs
// Extracts Bravura outlines and Source Serif 4 advance widths (both SIL OFL 1.1) for the engraver.

const OUTPUT_DIRECTORY = path.join(__dirname, "../src/music/engraving/fonts")

/** A SMuFL em is four staff spaces of 10 path units. */
const MUSIC_FONT_SIZE = 40

const SHORT_VALUES = "8th|16th|32nd|64th|128th|256th|512th|1024th"
const GLYPH_NAME_PATTERNS = [
  "brace|bracket(Top|Bottom)|repeatDot|segno|coda|augmentationDot",
  "[gf]Clef(8v[ab]|15m[ab])?|cClef(8vb)?|unpitchedPercussionClef1|(four|six)StringTabClef",
  "timeSig(\\d|Common|CutCommon|PlusSmall)|tuplet(\\d|Colon)|fingering\\d",
  "notehead(X|Diamond|TriangleUp)?(DoubleWhole|Whole|Half|Black)",
  "noteheadCircleX(DoubleWhole|Whole|Half)?|noteheadSquare(White|Black)|noteheadDoubleWholeSquare",
  "noteheadSlash(White(DoubleWhole|Whole|Half)|VerticalEnds)|mensuralWhite(Maxima|Longa)",
  `flag(${SHORT_VALUES})(Up|Down)`,
  `rest(Maxima|Longa|DoubleWhole|(Whole|Half)(LegerLine)?|Quarter|${SHORT_VALUES})`,
  "accidental((Double)?(Sharp|Flat)|Natural|Parens(Left|Right))",
  "accidental(QuarterTone(Sharp|Flat)Stein|ThreeQuarterTones(SharpStein|FlatZimmermann))",
  "artic(Accent|Staccato|Tenuto|Staccatissimo|Marcato|TenutoStaccato)(Above|Below)",
  "fermata(Above|Below)|breathMarkComma|caesura|tremolo[1-5]|wiggleArpeggiatoUp",
  "strings(UpBow|DownBow|Harmonic)|brassMuteClosed|pluckedSnapPizzicato(Above|Below)",
  "ornament(Trill|Mordent|ShortTrill|Tremblement|Turn|TurnInverted)|wiggleTrill",
  "noteheadParenthesis(Left|Right)|guitarString[1-9]",
  "dynamic(Piano|Mezzo|Forte|Rinforzando|Sforzando|Z|Niente)",
  "ottava(Alta|BassaVb)|(quindicesima|ventiduesima)(Alta|BassaMb)|keyboardPedalPed",
  "metNote(DoubleWhole|Whole|(Half|Quarter|8th|16th|32nd|64th)Up)|metAugmentationDot",
]

/** SMuFL defines the arpeggio segment horizontally and leaves its rotation to the application. */
const ROTATED_GLYPH_NAME = "wiggleArpeggiatoUp"

const TEXT_FONT_STYLES = {
  regular: "400Regular",
  italic: "400Regular_Italic",
  semibold: "600SemiBold",
}

function loadFont(modulePath: string): Font {
  return parse(new Uint8Array(readFileSync(require.resolve(modulePath))).buffer)
}

function listPoints(command: PathCommand): { x: number; y: number }[] {
  if (command.type === "Z") return []
  if (command.type === "M" || command.type === "L") return [command]
  const firstControl = { x: command.x1, y: command.y1 }
  if (command.type === "Q") return [firstControl, command]
  return [firstControl, { x: command.x2, y: command.y2 }, command]
}

/** The path is relative, so that one absolute move in front of it positions the glyph. */
function extractGlyph(font: Font, character: string, isRotated: boolean): object {
  const outline = font.charToGlyph(character).getPath(0, 0, MUSIC_FONT_SIZE)
  let current = { x: 0, y: 0 }
  let pathData = ""
  for (const command of outline.commands) {
    const points = listPoints(command)
      .map(({ x, y }) => (isRotated ? { x: y, y: -x } : { x, y }))
      .map(({ x, y }) => ({ x: round(x, 2), y: round(y, 2) }))
    // Filling closes every contour, so Z commands are redundant.
    if (points.length === 0) continue
    const offsets = points.flatMap(({ x, y }) => [round(x - current.x, 2), round(y - current.y, 2)])
    pathData += command.type.toLowerCase() + offsets.join(" ").replaceAll(" -", "-")
    current = points[points.length - 1]
  }
  const { x1, y1, x2, y2 } = outline.getBoundingBox()
  const bounds = isRotated
    ? { left: y1, top: -x2, right: y2, bottom: -x1 }
    : { left: x1, top: y1, right: x2, bottom: y2 }
  const advance = font.getAdvanceWidth(character, MUSIC_FONT_SIZE)
  return {
    character,
    ...mapValues({ advance, ...bounds }, (value) => round(value, 2)),
    path: pathData,
  }
}

function extractMusicGlyphs(): object {
  const font = loadFont("@vexflow-fonts/bravura/bravura.otf")
  const namePattern = new RegExp(`^(${GLYPH_NAME_PATTERNS.join("|")})$`)
  return Object.fromEntries(
    Object.entries(VexFlow.Glyphs)
      .filter(([name]) => namePattern.test(name))
      .map(([name, character]) => [
        name,
        extractGlyph(font, character, name === ROTATED_GLYPH_NAME),
      ])
  )
}

/** Maps each code point of the font to its advance width in thousandths of an em. */
function extractAdvanceWidths(style: string): object {
  const font = loadFont(`@expo-google-fonts/source-serif-4/${style}/SourceSerif4_${style}.ttf`)
  return Object.fromEntries(
    range(font.glyphs.length).flatMap((glyphIndex) => {
      const { unicodes, advanceWidth = 0 } = font.glyphs.get(glyphIndex)
      const width = Math.round((advanceWidth * 1000) / font.unitsPerEm)
      return unicodes.map((codePoint) => [codePoint, width])
    })
  )
}

function writeTable(name: string, table: object): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.generated.json`), `${JSON.stringify(table)}\n`)
}

writeTable("glyphs", extractMusicGlyphs())
writeTable("advance-widths", mapValues(TEXT_FONT_STYLES, extractAdvanceWidths))
