import { runInNewContext } from 'node:vm';
import { Platform } from 'react-native';
import { system } from './nativeWidgets';

export const iosTimeline = () => system.timeline;

/** The extension runs the layout's text with only SwiftUI's names in scope. */
function drawOnIos(now, colorScheme) {
  const layout = runInNewContext(`(${system.layout})`, {
    ...require('expo-widgets/bundle/jsx-runtime-stub'),
    ...require('@expo/ui/swift-ui/modifiers'),
    Text: 'Text',
    VStack: 'VStack',
  });
  const { props = {} } =
    system.timeline.filter(({ timestamp }) => timestamp <= now).at(-1) ?? {};
  const root = layout(props, { colorScheme });
  const modifier = ({ props }, type) =>
    props.modifiers.find(({ $type }) => $type === type);
  const texts = root.props.children;
  return {
    texts: texts.map(({ props }) => props.children),
    lineLimits: texts.slice(1).map((text) => modifier(text, 'lineLimit').limit),
    background: modifier(root, 'containerBackground').style.color,
    url: modifier(root, 'widgetURL')?.url,
  };
}

/** Android starts a headless task, and draws the tree that it hands back. */
async function drawOnAndroid(now, scheme) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(now);
  await system.headlessTask()({ widgetAction: 'WIDGET_UPDATE', height: 150 });
  clock.mockRestore();
  const { props, children } = system.drawn[scheme];
  return {
    texts: children.map(({ props }) => props.text),
    lineLimits: children.slice(1).map(({ props }) => props.maxLines),
    background: props.backgroundColor,
    url: props.clickActionData.uri,
  };
}

export const drawWidget = async ({
  now = Date.now(),
  scheme = 'light',
} = {}) =>
  Platform.OS === 'ios' ? drawOnIos(now, scheme) : drawOnAndroid(now, scheme);
