import type { ParamId } from './parameters';
import type { ArpSettings, ParamSetting, Pattern, Sound, Step } from './sound';

/** One editable place in a sound. Undo puts back a field, so two fingers' edits stay apart. */
export type Field<T> = {
  key: string;
  get(sound: Sound): T;
  set(sound: Sound, value: T): Sound;
};

function inside<T extends object, K extends keyof T>(parent: Field<T>, key: K): Field<T[K]> {
  return {
    key: `${parent.key}/${String(key)}`,
    get: (sound) => parent.get(sound)[key],
    set(sound, value) {
      const whole = parent.get(sound);
      const copy = (Array.isArray(whole) ? [...whole] : { ...whole }) as T;
      copy[key] = value;
      return parent.set(sound, copy);
    },
  };
}

const root: Field<Sound> = { key: '', get: (sound) => sound, set: (_, sound) => sound };
const patternAt = (index: number) => inside(inside(root, 'patterns'), index);

export const settingField = (id: ParamId) => inside(inside(root, 'params'), id);

export const partField = (id: ParamId, part: keyof ParamSetting) => inside(settingField(id), part);

export const arpField = <K extends keyof ArpSettings>(key: K) => inside(inside(root, 'arp'), key);

export const arpStepField = (key: 'transpose' | 'gate', step: number) =>
  inside(arpField(key), step);

export const patternField = <K extends keyof Pattern>(pattern: number, key: K) =>
  inside(patternAt(pattern), key);

export const stepField = (pattern: number, step: number) =>
  inside(patternField(pattern, 'steps'), step);

export const stepPartField = <K extends keyof Step>(pattern: number, step: number, key: K) =>
  inside(stepField(pattern, step), key);
