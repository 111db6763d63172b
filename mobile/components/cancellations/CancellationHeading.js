import {AppText} from '../AppText';
import {DateTile} from '../DateTile';
import {Column, Row} from '../layout/Flex';

/** The top of a closure's or a bulk cancellation's screen. `children` are status chips. */
export function CancellationHeading({date, title, detail, children}) {
  return (
    <Row gap={14}>
      <DateTile date={date} size={72} />
      <Column gap={3} isFilling>
        <AppText role="heading" variant="headline" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="detailStrong" tone="secondaryText">
          {detail}
        </AppText>
        <Row gap={6} isWrapping>
          {children}
        </Row>
      </Column>
    </Row>
  );
}
