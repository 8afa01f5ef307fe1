import type { Page } from '@playwright/test';
import { createKeeper } from './keeper';
import { blueChart, seedMedia } from './media';
import type { Server } from './server';

/** A screen's path, and the buttons that then open a sheet or show errors. */
export type Stop = [path: string, ...buttons: string[]];

/** Gives the demo's sample account one of everything, and lists every screen. */
export async function planTour(demo: Server) {
  const keeper = await createKeeper(demo, 'demo@example.com');
  const tankId = (await keeper.stored('tank')).find(
    ({ volumeLiters }) => volumeLiters === 300,
  ).id;
  const first = async (kind: string) =>
    (await keeper.stored(kind)).find((each) => each.tankId === tankId);

  await keeper.api('POST', '/premium/verify', {
    store: 'local',
    receipt: 'local',
  });
  await keeper.api('POST', '/controllers', {
    tankId,
    name: 'Sump probes',
    intervalMinutes: 60,
    access: { provider: 'demo' },
    feeds: [{ paramKey: 'ph', sensorId: 'ph', sensorName: 'pH', unit: 'pH' }],
  });
  const mediaId = await seedMedia(demo, keeper, await blueChart(), { tankId });
  const mapId = await keeper.add('parMap', {
    tankId,
    mediaId,
    createdAt: new Date().toISOString(),
    points: [
      { x: 0.2, y: 0.6, par: 90 },
      { x: 0.7, y: 0.4, par: 310 },
    ],
  });

  const tank = `/tanks/${tankId}`;
  const link = `${tank}/controllers/${(await first('controllerLink')).id}`;
  const testTime = Date.parse((await first('reading')).takenAt);
  const stops: Record<string, Stop> = {
    home: ['/'],
    tankForm: ['/tank-form', 'Save tank'],
    deleteTank: [`/tank-form?tankId=${tankId}`, 'Delete tank'],
    dashboard: [tank],
    parameter: [`${tank}/parameters/alkalinity`],
    working: [`${tank}/parameters/alkalinity`, 'How this is worked out'],
    probe: [`${tank}/parameters/ph`],
    readings: [`${tank}/readings/alkalinity`],
    logTest: [`/log?tankId=${tankId}`],
    history: ['/parameters'],
    historyFilters: ['/parameters', 'Filter'],
    editTest: [`${tank}/tests/${testTime}`],
    targets: [`${tank}/targets`],
    target: [`${tank}/targets`, 'Alkalinity'],
    customParameters: ['/custom-parameters'],
    units: ['/units'],
    labReports: [`${tank}/labs`],
    labReport: [`${tank}/labs/${(await first('icpReport')).id}`],
    labComparison: [`${tank}/lab-comparison`],
    labPaste: [`${tank}/lab-form`, 'Paste results'],
    labForm: [`${tank}/lab-form`, 'Save report'],
    import: ['/import'],
    export: ['/export'],
    maintenance: ['/maintenance'],
    taskForm: [`${tank}/task`, 'Save task'],
    completion: [`/completions/${(await first('taskCompletion')).id}`],
    dosing: [`${tank}/dosing`],
    planForm: [`${tank}/dosing/plan`],
    doseForm: [`${tank}/dosing/dose`],
    calculator: [`${tank}/dosing/calculator`],
    bottleForm: ['/bottle'],
    productForm: ['/product'],
    planRates: [
      `${tank}/dosing/plan?planId=${(await first('dosePlan')).id}`,
      '30 ml a day',
    ],
    journal: [`${tank}/journal`],
    noteForm: [`${tank}/note`, 'Save note'],
    equipment: [`${tank}/equipment`],
    equipmentForm: [`${tank}/equipment-form`],
    expenses: [`${tank}/expenses`],
    allExpenses: ['/expenses'],
    expenseForm: ['/expense-form'],
    livestock: [`${tank}/livestock`],
    animal: [`${tank}/livestock/${(await first('livestock')).id}`],
    livestockForm: [`${tank}/livestock-form`],
    photos: [`${tank}/photos`],
    photo: [`/photos/${mediaId}`],
    colour: [`/photos/${mediaId}/colour`],
    parMaps: [`${tank}/par-maps`],
    parMap: [`${tank}/par-maps/${mapId}`],
    parMapForm: [`${tank}/par-map-form?mapId=${mapId}`],
    controllers: [`${tank}/controllers`],
    addController: [`${tank}/controllers/new`],
    editController: [`${link}/edit`],
    reconnect: [`${link}/reconnect`],
    settings: ['/settings'],
    deleteAccount: ['/settings', 'Delete account'],
    sync: ['/settings/sync'],
  };
  return { keeper, stops };
}

export async function visit(page: Page, url: string, [path, ...buttons]: Stop) {
  await page.goto(url + path);
  await page.getByRole('heading', { level: 1 }).first().waitFor();
  for (const name of buttons) {
    await page
      .getByRole('button', { name: new RegExp(`^${name}`) })
      .first()
      .click();
  }
  await page.waitForFunction(
    () =>
      !document.querySelector('[aria-label=Loading]') &&
      document
        .getAnimations()
        .every(({ playState }) => playState !== 'running'),
  );
}
