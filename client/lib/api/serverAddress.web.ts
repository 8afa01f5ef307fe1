export const getServerAddress = () => location.origin;

export async function loadServerAddress() {}

export function requireServerAddress() {}

export async function setServerAddress(_address: string) {
  throw new Error('The web app uses the server that it was loaded from.');
}
