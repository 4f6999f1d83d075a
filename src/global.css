@import "tailwindcss";
@import "uniwind";
@import "heroui-native/styles";

@source "../node_modules/heroui-native/lib";

/* Each weight is its own font file, so a weight class selects a family. */
@theme {
  --font-normal: "Inter_400Regular";
  --font-medium: "Inter_500Medium";
  --font-semibold: "Inter_600SemiBold";
  --font-bold: "Inter_700Bold";
}

@theme inline static {
  --color-star: var(--star);
  --color-track: var(--track);
  --color-tint: var(--tint);
  --color-bezel: var(--bezel);
  --color-display: var(--display);
  --color-streak: var(--streak);
  --color-heat-1: var(--heat-1);
  --color-heat-2: var(--heat-2);
  --color-heat-3: var(--heat-3);
  --color-heat-4: var(--heat-4);
  --color-danger-fill: #dc2626;
}

/* `link` is the accent for text and strokes; success, warning and danger are perfect, good and miss. */
@layer theme {
  :root {
    @variant light {
      --background: #ffffff;
      --foreground: #18181b;
      --surface: #ffffff;
      --overlay: #ffffff;
      --backdrop: #00000066;
      --default: #f4f4f5;
      --default-foreground: #18181b;
      --fill: #f4f4f5;
      --segment: #ffffff;
      --field-background: #ffffff;
      --border: #e4e4e7;
      --separator: #e4e4e7;
      --track: #d4d4d8;
      --muted: #65656d;
      --accent: #2563eb;
      --accent-foreground: #ffffff;
      --link: #2563eb;
      --success: #15803d;
      --warning: #b45309;
      --danger: #dc2626;
      --danger-foreground: #ffffff;
      --star: #f59e0b;
      --tint: #dbeafe;
      --bezel: #18181b;
      --display: #f4f4f5;
      --streak: #ea580c;
      --heat-1: #dbeafe;
      --heat-2: #93c5fd;
      --heat-3: #2563eb;
      --heat-4: #1e3a8a;
    }

    @variant dark {
      --background: #09090b;
      --foreground: #fafafa;
      --surface: #18181b;
      --overlay: #18181b;
      --backdrop: #00000099;
      --default: #27272a;
      --default-foreground: #fafafa;
      --fill: #27272a;
      --segment: #46464c;
      --field-background: #18181b;
      --border: #27272a;
      --separator: #27272a;
      --track: #3f3f46;
      --muted: #a1a1aa;
      --accent: #2563eb;
      --accent-foreground: #ffffff;
      --link: #60a5fa;
      --success: #4ade80;
      --warning: #fbbf24;
      --danger: #f87171;
      --danger-foreground: #09090b;
      --star: #fbbf24;
      --tint: #172554;
      --bezel: #52525b;
      --display: #09090b;
      --streak: #fb923c;
      --heat-1: #1b2d66;
      --heat-2: #1e40af;
      --heat-3: #2563eb;
      --heat-4: #93c5fd;
    }
  }
}
