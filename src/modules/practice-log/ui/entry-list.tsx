import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon"
import { orderBy } from "es-toolkit/array"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Icon } from "@/components/ui/icon"
import { Touchable } from "@/components/ui/touchable"
import { useFormatters } from "@/localization/formatters"
import type { GameResult } from "@/modules/results/game-result"
import { deleteResult } from "@/modules/results/repository"
import { ResultRow } from "@/modules/results/ui/result-row"
import { useServices } from "@/services/context"
import { getStorageFaultStore } from "@/storage/fault-store"

import type { PracticeSession } from "../practice-session"
import { deleteSession } from "../repository"
import { SESSION_SOURCES, SessionRow } from "./session-row"

interface Entry {
  id: string
  name: string
  epochMs: number
  row: ReactNode
  deleteEntry: () => Promise<void>
}

interface EntryListProps {
  sessions: readonly PracticeSession[]
  results: readonly GameResult[]
  /** Shows a delete button on each row. */
  isEditing: boolean
}

/** Sessions and game results in one list, newest first. */
export function EntryList({ sessions, results, isEditing }: EntryListProps): ReactNode {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const services = useServices()
  const [entryToDelete, setEntryToDelete] = useState<Entry>()

  const entries: Entry[] = [
    ...sessions.map((session) => ({
      id: session.id,
      name: t(SESSION_SOURCES[session.source].labelKey),
      epochMs: Date.parse(session.startedAt),
      row: <SessionRow session={session} />,
      deleteEntry: () => deleteSession(services, session),
    })),
    ...results.map((result) => ({
      id: result.id,
      name: result.title,
      epochMs: Date.parse(result.playedAt),
      row: <ResultRow result={result} />,
      deleteEntry: () => deleteResult(services, result),
    })),
  ]

  function confirmDeletion(): void {
    entryToDelete?.deleteEntry().catch(getStorageFaultStore(services).getState().reportWriteFailure)
    setEntryToDelete(undefined)
  }

  return (
    <>
      <View role="list">
        {orderBy(entries, ["epochMs"], ["desc"]).map((entry) => (
          <View key={entry.id} role="listitem" className="flex-row items-center gap-3">
            <View className="flex-1">{entry.row}</View>
            {isEditing && (
              <Touchable
                aria-label={t("log.delete.action", {
                  name: entry.name,
                  time: formatDate(entry.epochMs, "time"),
                })}
                onPress={() => setEntryToDelete(entry)}
                className="size-11 items-center justify-center rounded-full bg-danger/12"
              >
                <Icon icon={Delete02Icon} size={20} color="danger" />
              </Touchable>
            )}
          </View>
        ))}
      </View>
      <ConfirmDialog
        isOpen={entryToDelete !== undefined}
        title={t("log.delete.title")}
        message={t("log.delete.message")}
        confirmLabel={t("common.delete")}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setEntryToDelete(undefined)}
      />
    </>
  )
}
