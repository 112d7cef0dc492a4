import {
  Children,
  createContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Column, Row } from '../components/Stack';

interface LabelLayout {
  /** The height of the row's tallest label. */
  minHeight: number;
  onHeightChange: (height: number) => void;
}

export const LabelLayoutContext = createContext<LabelLayout | null>(null);

/** Lays related inputs side by side, in equal widths, and keeps them level when a label wraps. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const [labelHeights, setLabelHeights] = useState<Record<number, number>>({});
  const minHeight = Math.max(0, ...Object.values(labelHeights));
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (child, index) => (
        <LabelLayoutContext
          value={{
            minHeight,
            onHeightChange: height =>
              setLabelHeights(heights => ({ ...heights, [index]: height })),
          }}
        >
          <Column isFlexible>{child}</Column>
        </LabelLayoutContext>
      ))}
    </Row>
  );
}
