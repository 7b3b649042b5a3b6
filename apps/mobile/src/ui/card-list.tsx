import { Fragment, type ReactElement } from 'react';
import { Card, Divider } from './layout';

/** A few rows in one card, with dividers between them. Longer lists are virtualised instead. */
export function CardList({ children }: { children: ReactElement[] }): ReactElement {
  return (
    <Card isPadded={false}>
      {children.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
