import { createCatalogue } from '../../parameters/catalogue';
import { plainWords } from './words';

const words = (list: string) => list.trim().split(/\s+/);

/** Spellings that only files have, beside the catalogue's own. */
const SPELLINGS: Record<string, string> = {
  alkalinity:
    'ta alka alkalinty alkalinitat alcalinite alcalinidad alcalinita alkaliniteit',
  calcium: 'cal calc kalzium calcio',
  magnesium: 'mag magn magnesio',
  nitrate: 'nitrates nitrat nitrato nitratos nitrati nitraat',
  nitrite: 'nitrites nitrit nitrito nitritos nitriti nitriet',
  phosphate:
    'phosphates phos phosphat orthophosphate fosfato fosfatos fosfati fosfaat p04 phosphorous phosphor p',
  salinity:
    'salt salinitat salinitaet salzgehalt salinite salinidad salinita saliniteit cond leitwert density dichte densite densidad',
  temperature: 'tmp temperatur temperatura temperatuur wassertemperatur',
  ammonia: 'amm ammoniak ammoniac amoniaco tan',
  potassium: 'pot kalium potasio potassio',
  iodine: 'iod jod iode yodo',
  boron: 'bor',
  bromine: 'bromide brom',
  silicon: 'silicates silica silikat silicium silizium sio2',
  iron: 'eisen',
  copper: 'kupfer',
  sodium: 'natrium',
  sulphur: 'schwefel',
  zinc: 'zink',
  manganese: 'mangan',
};

/** Every one-word name of a built-in parameter, and that parameter's key. */
export const NAMES = new Map<string, string>(
  createCatalogue().all.flatMap((parameter) =>
    [
      parameter.key,
      parameter.shortLabel,
      parameter.symbol ?? parameter.key,
      ...parameter.aliases,
      ...words(SPELLINGS[parameter.key] ?? parameter.key),
    ].map((name) => [plainWords(name), parameter.key] as const),
  ),
);

export const PHOSPHORUS = new Set(
  words('p phosphorus phosphorous phosphor hi736'),
);

export const NITROGEN = new Set(words('n nitrogen hi764'));

export const DENSITY = new Set(words('density dichte densite densidad'));

export const CONDUCTIVITY = new Set(words('conductivity cond leitwert'));

/** Each unit word, and the parameter that it names when it stands alone. */
export const UNIT_WORDS = new Map<string, string | undefined>([
  ['ppm', undefined],
  ['ppb', undefined],
  ['ngl', undefined],
  ['mv', undefined],
  ['ms', undefined],
  ['uscm', undefined],
  ['gcm3', undefined],
  ['meq', undefined],
  ['caco3', undefined],
  ['ppt', 'salinity'],
  ['sg', 'salinity'],
  ['dkh', 'alkalinity'],
  ['c', 'temperature'],
  ['f', 'temperature'],
]);

/**
 * Words that leave a heading's meaning alone. Any other word may not, as in
 * `Alk dose` and `Room temp`, so such a column waits for the keeper's choice.
 */
export const HARMLESS = new Set(
  words(`
    test tests tested level levels reading readings result results value wert
    measured actual current total water tank aquarium reef display dt main
    marine in as of t deg degree degrees unit units scale kit probe checker
    meter refractometer refrac hydrometer ulr lr hr icp nbs ortho sump am pm
    morning afternoon evening night frag nano qt quarantine
    hanna salifert red sea redsea pro api nyos aquaforest tropic marin elos
    seachem jbl fauna milwaukee apex trident ghl hi736 hi755 hi758 hi764 hi772
    hi774 hi781 hi782 hi783 hi784 hi713
  `),
);

/** Elements that some labs report and that the catalogue has no target for. */
export const OTHER_ELEMENTS = new Map(
  Object.entries({
    Argon: 'ar',
    Bismuth: 'bi',
    Caesium: 'cs cesium',
    Cerium: 'ce',
    Gallium: 'ga',
    Germanium: 'ge',
    Gold: 'au',
    Hafnium: 'hf',
    Neodymium: 'nd',
    Niobium: 'nb',
    Palladium: 'pd',
    Platinum: 'pt',
    Rubidium: 'rb',
    Ruthenium: 'ru',
    Tellurium: 'te',
    Thallium: 'tl',
    Thorium: 'th',
    Uranium: 'u',
    Yttrium: 'y',
  }).flatMap(([label, names]) =>
    [label.toLowerCase(), ...words(names)].map(
      (name) => [name, label] as const,
    ),
  ),
);
