// The single source of colors for the app, email, web pages and invoice documents.

export const LIGHT_PALETTE = {
  background: '#F7F8F9',
  card: '#FFFFFF',
  border: '#DFE4E8',
  text: '#15202B',
  secondaryText: '#55626E',
  primary: '#006A8E',
  onPrimary: '#FFFFFF',
  success: '#1B7040',
  warning: '#8F5200',
  error: '#B8232A',
  shadow: '#15202B29',
  accents: ['#006A8E', '#7A3FB0', '#9C4410', '#0B6B5D', '#A62A68', '#3B52BD', '#5A6410', '#7D5240'],
};

export const DARK_PALETTE = {
  background: '#0E1215',
  card: '#1A2025',
  border: '#2B343B',
  text: '#F1F4F6',
  secondaryText: '#A5B0BA',
  primary: '#5CC8EE',
  onPrimary: '#04222E',
  success: '#5BD08A',
  warning: '#F2B04C',
  error: '#FF8A85',
  shadow: '#00000099',
  accents: ['#5CC8EE', '#CDA4F5', '#FFA570', '#55D3BD', '#FF9AC8', '#A3B3FF', '#C3D05E', '#DDB29E'],
};
