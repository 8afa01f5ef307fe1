// What the phones hold for a widget, in place of the libraries' native modules.
const system = { layout: undefined, timeline: [], drawn: undefined };

jest
  .spyOn(require('react-native').AppRegistry, 'registerHeadlessTask')
  .mockImplementation((_, task) => (system.headlessTask = task));

module.exports = {
  system,
  ExpoWidgets: {
    Widget: class {
      constructor(_, layout) {
        system.layout = layout;
      }
      updateTimeline(entries) {
        system.timeline = JSON.parse(JSON.stringify(entries));
      }
    },
  },
  AndroidWidget: {
    getWidgetInfo: async (widgetName) => [
      { widgetName, widgetId: 1, height: 150 },
    ],
    drawWidgetById: (config) => (system.drawn = config),
  },
};
