import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon"
import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon"
import PlayIcon from "@hugeicons/core-free-icons/PlayIcon"
import { type PropsWithChildren, type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useServices } from "@/services/context"
import type { FocusTriggerOutcome } from "@/services/focus-mode"

import { formatOutcome, type TriggerType } from "../outcome-message"
import { runTriggerTest, type TestOutcomes } from "../trigger-test"

/** The Test button below `children`, the instructions, which the outcomes then replace. */
export function TriggerTestPanel({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const [outcomes, setOutcomes] = useState<TestOutcomes>()

  function startTest(): void {
    setOutcomes({})
    void runTriggerTest(services, setOutcomes)
  }

  return (
    <>
      <View className="grow gap-2.5">
        {outcomes?.start ? <OutcomeRow trigger="start" outcome={outcomes.start} /> : children}
        {outcomes?.stop && <OutcomeRow trigger="stop" outcome={outcomes.stop} />}
      </View>
      <Button
        label={t("focusSetup.test")}
        icon={PlayIcon}
        variant="link"
        isLoading={outcomes !== undefined && outcomes.stop === undefined}
        onPress={startTest}
        className="border border-border"
      />
    </>
  )
}

interface OutcomeRowProps {
  trigger: TriggerType
  outcome: FocusTriggerOutcome
}

function OutcomeRow({ trigger, outcome }: OutcomeRowProps): ReactNode {
  const { t } = useTranslation()
  const isSuccess = outcome === "succeeded"
  return (
    <View accessible className="flex-row items-center gap-3 px-1.5">
      <Icon
        icon={isSuccess ? CheckmarkCircle02Icon : AlertCircleIcon}
        size={28}
        color={isSuccess ? "success" : "danger"}
      />
      <View className="flex-1">
        <Text variant="strong">{t(`common.${trigger}`)}</Text>
        <Text role="alert" variant="detail">
          {formatOutcome(trigger, outcome, t)}
        </Text>
      </View>
    </View>
  )
}
