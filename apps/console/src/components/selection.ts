interface SelectionCheckboxProps {
  checked: boolean;
  indeterminate: boolean;
  onChange: () => void;
}

/** The props of a checkbox that adds all of `items` to a selection, or removes them. */
export function getCheckboxProps(
  items: { id: string }[],
  selectedIds: string[],
  onChange: (selectedIds: string[]) => void,
): SelectionCheckboxProps {
  const itemIds = new Set(items.map((item) => item.id));
  const otherIds = selectedIds.filter((id) => !itemIds.has(id));
  const selectedCount = selectedIds.length - otherIds.length;
  const checked = selectedCount > 0 && selectedCount === itemIds.size;
  return {
    checked,
    indeterminate: selectedCount > 0 && !checked,
    onChange: () => onChange(checked ? otherIds : [...otherIds, ...itemIds]),
  };
}
