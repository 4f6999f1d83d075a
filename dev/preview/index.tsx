import "@expo/metro-runtime"
import { isPanelWindow, startPanel } from "./panel/start-panel"
import { startApp } from "./start-app"

import "./browser-fixes.css"
import "./safe-area.css"

if (isPanelWindow()) startPanel()
else void startApp()
