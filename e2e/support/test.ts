import { test as baseTest, expect } from "@playwright/test"

/** Playwright's `test`, which also fails when a page throws or logs an error. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const errorMessages: string[] = []
    context.on("weberror", (webError) => errorMessages.push(String(webError.error().stack)))
    context.on("console", (message) => {
      if (message.type() === "error") errorMessages.push(message.text())
    })
    // A development server would otherwise reload the page when a file changes.
    await context.routeWebSocket(/\/(hot|message)$/, () => {})

    await runTest(context)

    expect(errorMessages).toEqual([])
  },
})
