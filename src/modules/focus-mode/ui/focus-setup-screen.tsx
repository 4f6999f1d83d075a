import { range } from "es-toolkit/math"
import { type ReactNode, useState } from "react"
import { Trans, useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { Button } from "@/components/ui/button"
import { StackHeader } from "@/components/ui/header"
import { Screen, ScreenContent, ScreenFooter } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { useGoBack } from "@/components/ui/use-go-back"
import { useServices } from "@/services/context"
import { START_SHORTCUT_NAME, STOP_SHORTCUT_NAME } from "@/services/focus-mode"

import { getFocusStore } from "../store"
import { useDeferredTriggers } from "../use-deferred-triggers"
import { GUIDE_STEPS, type GuideStep } from "./guide-steps"
import { PhoneIllustration } from "./illustrations/phone-illustration"
import { SystemScreenButton } from "./system-screen-button"
import { TriggerTestPanel } from "./trigger-test-panel"

export function FocusSetupScreen(): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const goBack = useGoBack()
  const [stepIndex, setStepIndex] = useState(0)
  // The user switches apps here to repair a Shortcut, and each return would run it.
  useDeferredTriggers()

  const { platform } = services.focusMode
  const steps = GUIDE_STEPS[platform]
  const step = steps[stepIndex]
  const isLastStep = stepIndex === steps.length - 1

  function finishSetup(): void {
    getFocusStore(services).getState().completeSetup()
    goBack()
  }

  return (
    <Screen>
      <StackHeader title={t("settings.focusSetup")} exitType="close" />
      <ScreenContent key={stepIndex}>
        <StepProgress stepIndex={stepIndex} stepCount={steps.length} />
        <PhoneIllustration platform={platform}>
          <step.Illustration />
        </PhoneIllustration>
        <View className="grow gap-2">
          <View className="gap-1 px-1.5 pt-1">
            <Text variant="label" className="text-[13px] text-link">
              {t("focusSetup.step", { position: stepIndex + 1, total: steps.length })}
            </Text>
            <Text
              role="heading"
              variant="headline"
              className="text-[22px] leading-[32px] min-[360px]:text-[26px]"
            >
              {t(`focusSetup.${step.textKey}.title`)}
            </Text>
          </View>
          <StepInstructions step={step} />
        </View>
      </ScreenContent>
      <ScreenFooter>
        {stepIndex > 0 && (
          <Button
            label={t("common.back")}
            variant="secondary"
            onPress={() => setStepIndex(stepIndex - 1)}
            className="max-w-[50%] min-w-[32%]"
          />
        )}
        <Button
          label={t(isLastStep ? "common.done" : "common.next")}
          onPress={isLastStep ? finishSetup : () => setStepIndex(stepIndex + 1)}
          className="flex-1"
        />
      </ScreenFooter>
    </Screen>
  )
}

function StepProgress({
  stepIndex,
  stepCount,
}: {
  stepIndex: number
  stepCount: number
}): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {range(stepCount).map((segmentIndex) => (
        <View
          key={segmentIndex}
          className={cn(
            "h-1 flex-1 rounded-full",
            segmentIndex <= stepIndex ? "bg-link" : "bg-border"
          )}
        />
      ))}
    </View>
  )
}

function StepInstructions({ step }: { step: GuideStep }): ReactNode {
  const message = (
    <Text className="grow px-1.5 pb-1 leading-[24px] text-muted">
      <Trans
        i18nKey={`focusSetup.${step.textKey}.message`}
        values={{ startName: START_SHORTCUT_NAME, stopName: STOP_SHORTCUT_NAME }}
        components={{ b: <Text variant="strong" className="leading-[24px]" /> }}
      />
    </Text>
  )
  if (step.textKey === "testStep") return <TriggerTestPanel>{message}</TriggerTestPanel>
  return (
    <>
      {message}
      {step.systemScreen && <SystemScreenButton screen={step.systemScreen} />}
    </>
  )
}
