import "@expo/metro-runtime"
import { startApp } from "./start-app"

import "./browser-fixes.css"
import "./safe-area.css"

void startApp()
