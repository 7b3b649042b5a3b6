import { expect, test } from 'vitest';
import { describeEntry } from '../../src/follow-up/describe-entry';

test('describes an assignment with its owner and due date', () => {
  const entry = {
    change: { type: 'assign_action', dueDate: '2027-02-01' },
    action: { description: 'Fit tool lanyards', ownerName: 'Test rigger' },
  };

  expect(describeEntry(entry, 'en')).toEqual({
    title: 'Action assigned',
    details: ['Fit tool lanyards', 'Owner: Test rigger', 'Due date: 1 Feb 2027'],
  });
});

test('describes each injury in Spanish', () => {
  const injuries = [
    { personName: 'Test rigger', injuryClass: 'lost_work_day' },
    { personName: '', injuryClass: 'first_aid' },
  ];

  const { details } = describeEntry({ change: { type: 'classify_injuries', injuries }, action: null }, 'es');

  expect(details).toEqual(['Test rigger: Baja laboral', 'Primeros auxilios']);
});

test('says when a classification found no injury', () => {
  const { details } = describeEntry({ change: { type: 'classify_injuries', injuries: [] }, action: null }, 'en');

  expect(details).toEqual(['Nobody was injured']);
});

test('has a separate title for the removal of the high potential flag', () => {
  const { title } = describeEntry(
    { change: { type: 'set_high_potential', isHighPotential: false }, action: null },
    'en',
  );

  expect(title).toBe('High potential flag removed');
});
