import { plainWords } from './words';

/** What a column holds when it is not a parameter of its own. */
const ROLES = {
  date: /^((test(ed|ing)?|sampl(e|ed|ing)|analysis|log(ged)?|reading|measure(d|ment)|entry|record(ed)?|local|mess|probe(nahme)?)?(date|datum)(and)?(time|uhrzeit)?(of(test|sample|reading)|tested|taken|sampled|measured)?|(measured|taken|tested|sampled|recorded|logged|created)(at|on)|timestamp|zeitstempel|zeitpunkt|when|day|tag|fecha|data|dato)(utc\d*|gmt\d*|local|iso|[dmy]{6,8}(hhmm(ss)?)?)?$/,
  time: /^((test|sample|local)?time(ofday)?|uhrzeit|zeit|heure|hora|ora|tijd|hour)(utc\d*|gmt\d*|local|24h|hhmm(ss)?)?$/,
  halfOfDay: /^am(or)?pm$/,
  tank: /^((which|my)?(tank|aquarium|system)(name|id|no|nr|num(ber)?)?|(sample)?location|becken|bac|acuario)$/,
  note: /^(.*(notes|comments|remarks|observations)|note|comment|remark|observation|memo|notiz(en)?|bemerkung(en)?|kommentare?|notas?|commentaires?|opmerking(en)?)\d?$/,
  parameter:
    /^((water)?param(eter|etre|etro)?s?(name|key|type)?|elements?|analyte|measure(ment)?(type|name)?|method|test(type|name)?|name|type|metric|symbol|item|probe|sensor|variable)$/,
  value:
    /^((measure(ment|d)|test)?(value|result|reading)s?|analysis|measured|level|amount|concentration|(mess)?wert|ergebnis|valeur|valore?|waarde)$/,
  unit: /^(units?(ofmeasure(ment)?)?|uom|einheit|unite|unidad|eenheid)$/,
  source: /^source$/,
  origin: /^(laborcontroller|lab(oratory)?(name)?|measuredby)$/,
  notDetected: /^(notdetected|belowdetection)$/,
  status: /^status$/,
  /** What a lab's file says besides its results. */
  labDetail:
    /^((sample)?id|(water|owner)type|setpoint|warninglevel|group|smell|colou?r)$/,
};

export type Role = keyof typeof ROLES;

const PATTERNS = Object.entries(ROLES) as [Role, RegExp][];

export const compactHeading = (heading: string) =>
  plainWords(heading).replace(/ /g, '');

export function roleOf(heading: string) {
  const compact = compactHeading(heading);
  return PATTERNS.find(([, pattern]) => pattern.test(compact))?.[0];
}
