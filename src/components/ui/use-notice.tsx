import { Toast, useToast } from "heroui-native/toast"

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
      duration: NOTICE_DURATION_MS,
      // Without a border, a toast merges with a card below it in the dark theme.
      component: (props) => (
        <Toast {...props} variant={isError ? "danger" : "default"} className="border border-track">
          <Toast.Title>{title}</Toast.Title>
          {message !== undefined && <Toast.Description>{message}</Toast.Description>}
        </Toast>
      ),
    })
  }
}
