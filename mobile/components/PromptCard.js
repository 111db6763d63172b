import {AppText} from './AppText';
import {ButtonRow} from './ButtonRow';
import {Card} from './Card';
import {IconTile} from './IconTile';
import {Column, Row} from './layout/Flex';

/** A card that asks for a decision. `children` are its buttons. */
export function PromptCard({icon, tone, title, message, children}) {
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon={icon} tone={tone} size={46} />
        <Column gap={2} isFilling>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="detail" tone="secondaryText">
            {message}
          </AppText>
        </Column>
      </Row>
      <ButtonRow>{children}</ButtonRow>
    </Card>
  );
}
