import type { Access, ProviderKey } from '@reef/core/controllers/contract';
import { withLine, type LineRules } from './line';
import { homeAssistant } from './providers/homeAssistant';
import type { Controller, Session } from './providers/provider';
import { reefPi } from './providers/reefPi';
import { standIn } from './providers/standIn';

type AccessTo = { [K in ProviderKey]: Extract<Access, { provider: K }> };

type Visitor<K extends ProviderKey> = <T>(
  access: AccessTo[K],
  session: Session,
  rules: LineRules,
  visit: (controller: Controller) => Promise<T>,
) => Promise<T>;

const VISITORS: { [K in ProviderKey]: Visitor<K> } = {
  'reef-pi': (access, session, rules, visit) =>
    withLine(access.address, rules, (line) =>
      visit(reefPi(line, access, session)),
    ),
  'home-assistant': ({ address, token }, _session, rules, visit) =>
    withLine(address, rules, (line) => visit(homeAssistant(line, token))),
  demo: ({ expired }, _session, _rules, visit) => visit(standIn(expired)),
};

export const visitController = <K extends ProviderKey, T>(
  access: AccessTo[K] & { provider: K },
  session: Session,
  rules: LineRules,
  visit: (controller: Controller) => Promise<T>,
) => VISITORS[access.provider as K](access, session, rules, visit);
