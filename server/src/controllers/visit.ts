import type { Access } from '@reef/core/controllers/contract';
import { withLine, type LineRules } from './line';
import { homeAssistant } from './providers/homeAssistant';
import type { Controller, Session } from './providers/provider';
import { reefPi } from './providers/reefPi';
import { standIn } from './providers/standIn';

export function visitController<T>(
  access: Access,
  session: Session,
  rules: LineRules,
  visit: (controller: Controller) => Promise<T>,
) {
  if (access.provider === 'demo') return visit(standIn(access.expired));
  return withLine(access.address, rules, (line) =>
    visit(
      access.provider === 'reef-pi'
        ? reefPi(line, access, session)
        : homeAssistant(line, access.token),
    ),
  );
}
