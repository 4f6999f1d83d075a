/** One choice of a segmented control or an option list. */
export interface Option<Value> {
  value: Value
  label: string
  description?: string
}
