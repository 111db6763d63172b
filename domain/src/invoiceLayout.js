// The measurements that both invoice PDFs share, in points. `tone` names a palette color.

export const PAGE_SIZE = {width: 595, height: 842}; // A4
export const PAGE_MARGIN = 44;
export const SECTION_GAP = 22;
export const TEXT_GAP = 4;
export const LINE_HEIGHT_RATIO = 1.45;
export const RULE_WIDTH = 0.75;
export const ACCENT_RULE_WIDTH = 2.25;
export const CELL_PADDING = 7;
export const PANEL_PADDING = 14;
export const PANEL_RADIUS = 10;
export const QR_SIZE = 156;

export const COLUMN_WIDTHS = {
  title: 170,
  date: 92,
  quantity: 48,
  unitPrice: 92,
  amount: 92,
  totalLabel: 150,
  totalAmount: 104,
  payNowLabel: 92,
};

export const TEXT_STYLES = {
  title: {size: 24, isBold: true, tone: 'primary'},
  issuer: {size: 17, isBold: true, tone: 'text'},
  heading: {size: 13, isBold: true, tone: 'text'},
  strong: {size: 10.5, isBold: true, tone: 'text'},
  body: {size: 10, tone: 'text'},
  detail: {size: 9.5, tone: 'secondaryText'},
  label: {size: 8, isBold: true, isUpperCase: true, tone: 'secondaryText'},
  footer: {size: 8, tone: 'secondaryText'},
};
