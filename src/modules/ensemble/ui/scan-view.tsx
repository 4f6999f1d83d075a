import CameraOff01Icon from "@hugeicons/core-free-icons/CameraOff01Icon"
import { usePreventRemove } from "expo-router/react-navigation"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { StackHeader } from "@/components/ui/header"
import { LoadingState } from "@/components/ui/loading-state"
import { ScreenFooter } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { useServices } from "@/services/context"
import { roomCodeSchema } from "@protocol/fields"

import { useCameraPermission } from "../use-camera-permission"

interface CameraProps {
  onCode: (code: string) => void
}

function NoCameraState({ reason }: { reason: "denied" | "unavailable" }): ReactNode {
  const { t } = useTranslation()
  const { device } = useServices()
  return (
    <EmptyState
      icon={CameraOff01Icon}
      title={t(`ensemble.scanner.${reason}.title`)}
      message={t(`ensemble.scanner.${reason}.message`)}
    >
      {reason === "denied" && (
        <Button label={t("common.openSettings")} onPress={() => void device.openAppSettings()} />
      )}
    </EmptyState>
  )
}

function Camera({ onCode }: CameraProps): ReactNode {
  const { t } = useTranslation()
  const { device, qrScanner } = useServices()
  const permission = useCameraPermission()
  const [hasFailed, setHasFailed] = useState(false)
  const [hasInvalidScan, setHasInvalidScan] = useState(false)

  function handleScan(text: string): void {
    if (!roomCodeSchema.safeParse(text).success) return setHasInvalidScan(true)
    device.triggerHaptic("success")
    onCode(text)
  }

  if (permission === undefined) return <LoadingState />
  if (permission !== "granted") return <NoCameraState reason="denied" />
  if (hasFailed) return <NoCameraState reason="unavailable" />
  return (
    <View className="w-full max-w-[640px] flex-1 gap-4 self-center px-4 pt-2 pb-4">
      <View className="flex-1 overflow-hidden rounded-3xl bg-black">
        <qrScanner.ScannerView onScan={handleScan} onError={() => setHasFailed(true)} />
        <View className="pointer-events-none absolute inset-0 items-center justify-center p-4">
          <View className="size-60 max-h-full rounded-3xl border-[3px] border-white" />
        </View>
      </View>
      {hasInvalidScan && (
        <Text role="alert" variant="strong" className="text-center text-danger">
          {t("ensemble.scanner.wrongCode")}
        </Text>
      )}
      <Text className="text-center text-muted">{t("ensemble.scanner.hint")}</Text>
    </View>
  )
}

export function ScanView({ onCode, onClose }: CameraProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  usePreventRemove(true, onClose)
  return (
    <>
      <StackHeader title={t("ensemble.scanner.title")} exitType="close" onExit={onClose} />
      <Camera onCode={onCode} />
      <ScreenFooter>
        <Button
          label={t("ensemble.scanner.typeCode")}
          variant="secondary"
          onPress={onClose}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  )
}
