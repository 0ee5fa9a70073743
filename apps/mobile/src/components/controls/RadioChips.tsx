import { ChoiceChip } from "./Chip";
import { Wrap } from "../layout/containers";

type RadioChipsProps<Value> = {
  values: readonly Value[];
  chosen: Value;
  labelOf: (value: Value) => string;
  onChoose: (value: Value) => void;
};

/** Chips of which exactly one is chosen. */
export function RadioChips<Value extends string | number | null>(props: RadioChipsProps<Value>) {
  return (
    <Wrap role="radiogroup">
      {props.values.map((value) => (
        <ChoiceChip
          key={String(value)}
          role="radio"
          label={props.labelOf(value)}
          isChosen={value === props.chosen}
          onPress={() => props.onChoose(value)}
        />
      ))}
    </Wrap>
  );
}
