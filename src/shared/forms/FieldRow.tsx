import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { Column, Row } from '../components/Stack';

/** Lays related inputs side by side, in equal widths. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, child => (
        <Column isFlexible>{child}</Column>
      ))}
    </Row>
  );
}
