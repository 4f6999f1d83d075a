import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { splitGraphemes } from "unicode-segmenter/grapheme"

import { COVER_COLORS } from "@/components/cover/cover-design"
import { Text } from "@/components/ui/text"
import { MAX_MEMBER_COUNT } from "@protocol/fields"
import type { Member } from "@protocol/messages"

function getInitial(nickname: string): string {
  const [initial] = splitGraphemes(nickname)
  return initial
}

function MemberRow({ nickname, part, index }: Member & { index: number }): ReactNode {
  const { t } = useTranslation()
  const isLeader = index === 0
  return (
    <View
      accessible
      focusable
      role="listitem"
      className="min-h-14 flex-row items-center gap-3 py-1"
    >
      <View
        aria-hidden
        testID="member-avatar"
        className="size-[42px] items-center justify-center rounded-full"
        style={{ backgroundColor: COVER_COLORS[index % COVER_COLORS.length] }}
      >
        <Text variant="strong" maxFontSizeMultiplier={1.3} className="text-white uppercase">
          {getInitial(nickname)}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {nickname}
        </Text>
        {part !== "" && (
          <Text variant="detail" numberOfLines={1}>
            {part}
          </Text>
        )}
      </View>
      {isLeader && (
        <View className="rounded-full bg-default px-3.5 py-1">
          <Text variant="label" maxFontSizeMultiplier={1.3} className="text-[13px]">
            {t("ensemble.leader")}
          </Text>
        </View>
      )}
    </View>
  )
}

export function MemberList({ members }: { members: readonly Member[] }): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="gap-1 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="title">
          {t("ensemble.members")}
        </Text>
        <Text aria-live="polite" className="text-muted">
          {t("common.position", { position: members.length, total: MAX_MEMBER_COUNT })}
        </Text>
      </View>
      <View role="list">
        {/* Members have no identifier, and two can share a nickname. */}
        {members.map((member, index) => (
          <MemberRow key={index} {...member} index={index} />
        ))}
      </View>
    </View>
  )
}
