import {
  fillField,
  openProject,
  openTab,
  pressButton,
  pressControl,
} from '../app';

interface Scenario {
  name: string;
  openScreen(): Promise<void>;
  performAction(): Promise<void>;
}

export const openLedger = (): Promise<void> => openTab('Ledger');
export const openFindings = (): Promise<void> =>
  pressControl('tab', 'Inspection Report');
export const openDocuments = (): Promise<void> =>
  pressControl('tab', 'Documents');

export const SCENARIOS: Scenario[] = [
  {
    name: 'a chip in the ledger',
    openScreen: openLedger,
    performAction: () => pressControl('radio', 'In Progress'),
  },
  {
    name: 'a sort of the ledger',
    async openScreen() {
      await openLedger();
      await pressButton('Sort: Priority');
    },
    performAction: () => pressControl('radio', 'Cost'),
  },
  {
    name: 'saving an expense',
    async openScreen() {
      await openProject('Project 0');
      await pressButton('Add expense');
      await fillField('Amount', '350');
    },
    performAction: () => pressButton('Save'),
  },
  {
    name: 'a chip in the findings',
    openScreen: openFindings,
    performAction: () => pressControl('radio', 'Trade'),
  },
  {
    name: 'dismissing a finding',
    async openScreen() {
      await openFindings();
      await pressButton('Finding 0');
      await pressButton('Finding options');
    },
    performAction: () => pressButton('Dismiss'),
  },
  {
    name: 'a chip in the documents',
    openScreen: openDocuments,
    performAction: () => pressControl('radio', 'Quote'),
  },
  {
    name: 'renaming a document',
    async openScreen() {
      await openDocuments();
      await pressButton('Options for Document 0');
      await pressButton('Rename or change type');
      await fillField('Name', 'Renamed');
    },
    performAction: () => pressButton('Save'),
  },
];
