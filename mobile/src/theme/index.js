export * from './AppThemeProvider';
export * from './tokens';
