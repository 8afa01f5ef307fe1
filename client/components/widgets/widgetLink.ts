/** The widget's name in app.json, and where a tap on it leads. */
export const DUE_WIDGET = {
  name: 'DueToday',
  url: 'reefmanager://maintenance',
};
