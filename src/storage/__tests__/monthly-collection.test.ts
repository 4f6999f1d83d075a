import { z } from "zod"

import { createFakeServices } from "@dev/fakes/services"

import { createMonthlyCollection } from "../monthly-collection"

const DECEMBER_ITEM = { id: "a", localDate: "2026-12-31", count: 1 }
const JANUARY_ITEM = { id: "b", localDate: "2027-01-01", count: 2 }

async function createFilledCollection() {
  const schema = z.object({ id: z.string(), localDate: z.string(), count: z.int() })
  const collection = createMonthlyCollection(createFakeServices(), {
    name: "items",
    version: 1,
    schema,
  })
  await collection.saveItem(JANUARY_ITEM)
  await collection.saveItem(DECEMBER_ITEM)
  return collection
}

it("reads one month without the others", async () => {
  const collection = await createFilledCollection()

  expect(await collection.readMonth("2027-01")).toEqual([JANUARY_ITEM])
})

it("reads all months in calendar order", async () => {
  const collection = await createFilledCollection()

  expect(await collection.readAllItems()).toEqual([DECEMBER_ITEM, JANUARY_ITEM])
})

it("reads only the requested fields of all months", async () => {
  const collection = await createFilledCollection()

  const fields = await collection.readAllFields(z.object({ count: z.int() }))

  expect(fields).toEqual([{ count: 1 }, { count: 2 }])
})

it("replaces an item that is saved twice", async () => {
  const collection = await createFilledCollection()

  await collection.saveItem({ ...JANUARY_ITEM, count: 3 })

  expect(await collection.readMonth("2027-01")).toEqual([{ ...JANUARY_ITEM, count: 3 }])
})

it("deletes only the given item", async () => {
  const collection = await createFilledCollection()

  await collection.deleteItem(JANUARY_ITEM)

  expect(await collection.readAllItems()).toEqual([DECEMBER_ITEM])
})
