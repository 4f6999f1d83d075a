import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Path } from "react-native-svg"

import type { CardContent } from "./card-content"
import { CardQrCode } from "./card-qr-code"
import { CardSignature } from "./card-signature"
import { CARD_SIZE, toPoints } from "./card-size"
import { CardStars } from "./card-stars"
import { CardText } from "./card-text"

const COLORS = {
  paper: "#fbf7ee",
  ink: "#26221c",
  muted: "#6b6355",
  gold: "#b8892b",
  faint: "#e6dcc6",
}

const TITLE_BOX = { width: 300, height: 56, minFontSize: 14 }
const LINE_BOX = { width: 290, height: 18, minFontSize: 10 }
const ACCURACY_BOX = { width: 290, height: 100, minFontSize: 48 }
const COUNT_BOX = { width: 76, height: 14, minFontSize: 8 }

const OUTER_FRAME_PATH = "M12 12H348V438H12Z"
const INNER_FRAME_PATH =
  "M26 16H334a10 10 0 0 0 10 10V424a10 10 0 0 0-10 10H26a10 10 0 0 0-10-10V26a10 10 0 0 0 10-10Z"

const styles = StyleSheet.create({
  content: { flex: 1, padding: toPoints(30), paddingTop: toPoints(28) },
  heading: { height: toPoints(100), justifyContent: "center" },
  rating: { flexDirection: "row", alignItems: "center", gap: toPoints(12) },
  rule: { width: toPoints(44), height: toPoints(1), backgroundColor: COLORS.gold },
  counts: { flexDirection: "row", marginTop: toPoints(12) },
})

function Paper(): ReactNode {
  return (
    <View className="absolute inset-0" style={{ backgroundColor: COLORS.paper }}>
      <Svg {...CARD_SIZE} viewBox="0 0 360 450">
        <Path d={OUTER_FRAME_PATH} fill="none" stroke={COLORS.gold} strokeWidth={4 / 3} />
        <Path d={INNER_FRAME_PATH} fill="none" stroke={COLORS.gold} strokeWidth={2 / 3} />
      </Svg>
    </View>
  )
}

function Heading({ content }: { content: CardContent }): ReactNode {
  return (
    <View style={styles.heading}>
      <CardText
        serif="semibold"
        size={30}
        box={TITLE_BOX}
        color={COLORS.ink}
        className="text-center"
      >
        {content.title}
      </CardText>
      {content.composer !== undefined && (
        <CardText
          serif="italic"
          size={15}
          box={LINE_BOX}
          color={COLORS.ink}
          className="text-center"
        >
          {content.composer}
        </CardText>
      )}
      <View style={{ marginTop: toPoints(4) }}>
        <CardText size={12} box={LINE_BOX} color={COLORS.muted} className="text-center">
          {content.details}
        </CardText>
      </View>
    </View>
  )
}

function Counts({ counts }: Pick<CardContent, "counts">): ReactNode {
  return (
    <View style={styles.counts}>
      {counts.map(({ label, value }) => (
        <View key={label} style={{ width: toPoints(84) }}>
          <CardText
            serif="semibold"
            size={18}
            box={COUNT_BOX}
            color={COLORS.ink}
            className="text-center"
          >
            {value}
          </CardText>
          <CardText size={11} box={COUNT_BOX} color={COLORS.muted} className="text-center">
            {label}
          </CardText>
        </View>
      ))}
    </View>
  )
}

export function ClassicCard({ content }: { content: CardContent }): ReactNode {
  return (
    <>
      <Paper />
      <View style={styles.content}>
        <Heading content={content} />
        <View className="flex-1 items-center" style={{ marginTop: toPoints(-6) }}>
          <CardText
            serif="regular"
            size={80}
            box={ACCURACY_BOX}
            color={COLORS.ink}
            className="text-center"
          >
            {content.accuracy}
          </CardText>
          <View style={styles.rating}>
            <View style={styles.rule} />
            <CardStars stars={content.stars} earnedColor={COLORS.gold} emptyColor={COLORS.faint} />
            <View style={styles.rule} />
          </View>
          <Counts counts={content.counts} />
        </View>
        <View className="flex-row items-end justify-between">
          <CardSignature date={content.date} color={COLORS.ink} />
          <CardQrCode text={content.summary} />
        </View>
      </View>
    </>
  )
}
