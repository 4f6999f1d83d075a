import { useToast } from "heroui-native/toast"

interface Notice {
  title: string
  message?: string
  isError?: boolean
}

const NOTICE_DURATION_MS = 5000

/** Returns a function that shows a short message above every screen. */
export function useNotice(): (notice: Notice) => void {
  const { toast } = useToast()
  return ({ title, message, isError = false }) => {
    toast.show({
      label: title,
      description: message,
      variant: isError ? "danger" : "default",
      duration: NOTICE_DURATION_MS,
    })
  }
}
