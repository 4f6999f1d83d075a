import { router } from "expo-router"
import { useRef } from "react"
import { useTranslation } from "react-i18next"

import { useNotice } from "@/components/ui/use-notice"
import { useServices } from "@/services/context"

import { SAMPLE_SCORES_URL, registerPickedFiles } from "./import-sources"

interface ImportActions {
  /** Opens the system file picker, and then the Import screen unless the user cancels. */
  importFiles: () => void
  importSamples: () => void
}

function openImportScreen(url: string): void {
  router.navigate({ pathname: "/import", params: { url } })
}

export function useImportActions(): ImportActions {
  const { t } = useTranslation()
  const services = useServices()
  const showNotice = useNotice()
  const isPickingRef = useRef(false)

  function importFiles(): void {
    // The picker rejects a second request while it is open, which a double tap would make.
    if (isPickingRef.current) return
    isPickingRef.current = true
    services.incomingFiles
      .pickFiles()
      .then((files) => {
        if (files.length > 0) openImportScreen(registerPickedFiles(services, files))
      })
      .catch(() =>
        showNotice({
          title: t("import.errors.unreadable_file.title"),
          message: t("import.errors.unreadable_file.message"),
          isError: true,
        })
      )
      .finally(() => {
        isPickingRef.current = false
      })
  }

  return { importFiles, importSamples: () => openImportScreen(SAMPLE_SCORES_URL) }
}
