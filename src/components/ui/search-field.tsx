import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon"
import Search01Icon from "@hugeicons/core-free-icons/Search01Icon"
import { SearchField as HeroSearchField } from "heroui-native/search-field"
import type { ReactNode } from "react"

import { Icon } from "./icon"
import { Touchable } from "./touchable"

interface SearchFieldProps {
  /** The placeholder, also read by screen readers. */
  label: string
  clearLabel: string
  value: string
  onChange: (value: string) => void
}

export function SearchField({ label, clearLabel, value, onChange }: SearchFieldProps): ReactNode {
  return (
    <HeroSearchField value={value} onChange={onChange}>
      <HeroSearchField.Group>
        <HeroSearchField.SearchIcon className="start-3.5">
          <Icon icon={Search01Icon} size={20} color="muted" />
        </HeroSearchField.SearchIcon>
        <HeroSearchField.Input
          variant="secondary"
          role="searchbox"
          accessibilityLabel={label}
          placeholder={label}
          autoCorrect={false}
          maxFontSizeMultiplier={1.7}
          className="min-h-[46px] min-w-0 flex-1 rounded-full bg-default ps-[42px] pe-11 font-normal text-[16px] dark:bg-surface"
        />
        {value !== "" && (
          <Touchable
            aria-label={clearLabel}
            onPress={() => onChange("")}
            className="absolute end-0 size-11 items-center justify-center"
          >
            <Icon icon={Cancel01Icon} size={18} color="muted" />
          </Touchable>
        )}
      </HeroSearchField.Group>
    </HeroSearchField>
  )
}
