export { PracticeScreen as default } from "@/modules/practice/ui/practice-screen"
