import type { ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import type { OpenedScore } from "@/modules/scores/ui/score-gate"
import { useSetting } from "@/modules/settings/store"

import type { Run } from "../run-state"
import { useRunPosition } from "../use-run-position"
import { BeatCue } from "./beat-cue"
import { LaneView } from "./lanes/lane-view"
import { ModeSwitch, PauseButton } from "./run-controls"
import { RunFingering } from "./run-fingering"
import { RunProgress } from "./run-progress"
import { RunPrompt } from "./run-prompt"
import { RunStatistics } from "./run-statistics"
import { StaffView } from "./staff-view"

const MIN_BOTTOM_PADDING = 16

interface RunViewProps {
  run: Run
  openedScore: OpenedScore
}

export function RunView({ run, openedScore }: RunViewProps): ReactNode {
  const { plan, entryMeasureIndex, judgments } = run
  const { width, height } = useWindowDimensions()
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING)
  const [mode] = useSetting("gameMode")
  const position = useRunPosition(run)

  const progress = <RunProgress plan={plan} position={position} />
  const statistics = <RunStatistics judgments={judgments} unscoredReason={run.unscoredReason} />
  const prompt = <RunPrompt run={run} position={position} />
  const fingering = <RunFingering openedScore={openedScore} plan={plan} position={position} />
  const beatCue = <BeatCue plan={plan} entryMeasureIndex={entryMeasureIndex} position={position} />
  const noteView =
    mode === "lane" ? (
      <LaneView plan={plan} position={position} />
    ) : (
      <StaffView
        notation={openedScore.music.notation}
        plan={plan}
        judgments={judgments}
        position={position}
      />
    )

  if (width > height) {
    return (
      <View className="flex-1 gap-2" style={{ paddingBottom }}>
        {progress}
        <View className="flex-1 flex-row">
          <View className="flex-1 justify-center gap-4">
            {noteView}
            {fingering}
          </View>
          <View className="w-[216px] justify-between px-4">
            {statistics}
            {prompt}
            <View className="flex-row items-center justify-between gap-2">
              {beatCue}
              <PauseButton size={56} />
            </View>
            <ModeSwitch />
          </View>
        </View>
      </View>
    )
  }
  return (
    <View className="flex-1" style={{ paddingBottom }}>
      {progress}
      <View className="px-5 pt-4">{statistics}</View>
      <View className="px-4">{prompt}</View>
      <View className="flex-1 justify-center gap-4">
        {noteView}
        {fingering}
      </View>
      <View className="flex-row items-center gap-2 px-4 pt-4 pb-1">
        <View className="flex-1">{beatCue}</View>
        <PauseButton size={68} />
        <View className="min-w-[120px] flex-1 items-end">
          <ModeSwitch />
        </View>
      </View>
    </View>
  )
}
