import { expect, it } from 'vitest';
import { resolveRole } from '..';

it.each([
  ['Ján Novák', 'doc. MUDr. Ján Novák, Ph.D.'],
  ['MUDr. Jan Novak', 'NOVÁK Ján'],
  ['Ján Novák', 'MUDr. Novák'],
  ['Eva Rybová', 'odb. as. MUDr. Rybová'],
  ['Ján Novák', 'pplk. MUDr. Novák'],
  ['Novák Ján', 'J. Novák'],
  ['Novák', 'Novák J.'],
  ['Ján Novák', 'MUDr. N0vák'],
  ['Jana Kováčová', 'MUDr. Kováéová'],
  ['Fiona Hamilton', 'Miss F. M. Harnilton FRCS (Gen Surg)'],
  ["Sean O'Neill", 'Dr S O’Neill, ST4'],
  ['Carla Ruiz-Montero', 'RUIZ MONTERO, CARLA, M.D.'],
  ['James Scott', 'Mr Scott'],
])('matches %s with %s', (displayName, operator) => {
  expect(resolveRole({ operator }, displayName)).toBe('operator');
});

it.each([
  ['Ján Novák', 'MUDr. Nováková'],
  ['Jana Novotná', 'MUDr. Novotný'],
  ['Ján Novák', 'MUDr. Peter Novák'],
  ['Ján Novák', 'MUDr. P. Novák'],
  ['Ján Novák', 'MUDr. Ján Kováč'],
  ['Marek Novák', 'MUDr. Marek'],
  ['Eva Horáková', 'MUDr. Horňáková'],
  ['Ann Thomson', 'Dr Thompson'],
  ['Ján Novák', 'J. N.'],
  ['MUDr.', 'MUDr. Novák'],
  [null, 'MUDr. Novák'],
])('does not match %s with %s', (displayName, operator) => {
  expect(resolveRole({ operator }, displayName)).toBeNull();
});

it('tells the first assistant from the others', () => {
  const draft = { operator: 'MUDr. Kováč', assistants: ['MUDr. Malá', 'MUDr. Novák'] };
  expect(resolveRole(draft, 'Eva Malá')).toBe('first_assist');
  expect(resolveRole(draft, 'Ján Novák')).toBe('assist');
});

it('gives no role when the name fits two members', () => {
  expect(
    resolveRole({ operator: 'prim. Novák', assistants: ['J. Novák'] }, 'Ján Novák'),
  ).toBeNull();
});

it('prefers the role that the draft states', () => {
  expect(resolveRole({ role: 'observer', operator: 'Novák' }, 'Ján Novák')).toBe('observer');
});
