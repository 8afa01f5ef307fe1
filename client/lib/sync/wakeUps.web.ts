const EVENTS = ['focus', 'online', 'offline', 'visibilitychange'];

export function onWakeUp(listener: () => void) {
  EVENTS.forEach((event) => addEventListener(event, listener));
  return () => EVENTS.forEach((event) => removeEventListener(event, listener));
}
