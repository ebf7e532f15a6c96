import type {
  Conversation,
  Document,
  Estimate,
  Expense,
  Finding,
  HistoryEvent,
  Home,
  Project,
  Report,
  User,
} from '../src/shared/api/types';
import type { LocalFile } from '../src/shared/services';

const TIMESTAMP = '2027-03-01T18:00:00.000Z';

function defineFactory<Value>(
  defaults: Value,
): (overrides?: Partial<Value>) => Value {
  return overrides => ({ ...defaults, ...overrides });
}

// The default rows refer to each other, so a test states only what it is about.

export const createUser = defineFactory<User>({
  id: 'user-1',
  email: 'owner@example.com',
  hasPassword: true,
  createdAt: TIMESTAMP,
});

export const createHome = defineFactory<Home>({
  id: 'home-1',
  nickname: 'Main house',
  addressText: null,
  yearBuilt: null,
  sqft: null,
  purchasePrice: null,
  purchaseDate: null,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
});

export const createProject = defineFactory<Project>({
  id: 'project-1',
  homeId: 'home-1',
  title: 'Replace the fence',
  category: null,
  status: 'planned',
  priority: 'moderate',
  estLow: null,
  estHigh: null,
  actualSpend: 0,
  notes: '',
  findingId: null,
  conversationId: null,
  completedAt: null,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
});

export const createExpense = defineFactory<Expense>({
  id: 'expense-1',
  projectId: 'project-1',
  amount: 100,
  date: '2027-03-01',
  vendor: null,
  description: null,
  documentId: null,
  updatedAt: TIMESTAMP,
});

export const createDocument = defineFactory<Document>({
  id: 'document-1',
  homeId: 'home-1',
  projectId: null,
  type: 'other',
  name: 'Paperwork',
  mimeType: 'application/pdf',
  sizeBytes: 2048,
  pageCount: 12,
  uploadedAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
});

export const createReport = defineFactory<Report>({
  id: 'report-1',
  homeId: 'home-1',
  documentId: 'document-1',
  inspectionDate: '2027-02-20',
  state: 'ready',
  errorCode: null,
  errorMessage: null,
  findingCount: 0,
  pageCount: 12,
  parsedPageCount: 12,
  unreadablePages: [],
  analysisProvider: 'rule_based',
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
});

export const createFinding = defineFactory<Finding>({
  id: 'finding-1',
  homeId: 'home-1',
  reportId: 'report-1',
  projectId: null,
  title: 'Loose handrail',
  explanation: 'It could give way under weight.',
  priority: 'moderate',
  trade: 'Carpenter',
  location: null,
  costLow: 100,
  costHigh: 300,
  evidenceQuote: 'The handrail moves when pushed.',
  evidencePage: 4,
  hasEvidenceImage: false,
  isDismissed: false,
  updatedAt: TIMESTAMP,
});

export const createHistoryEvent = defineFactory<HistoryEvent>({
  id: 'event-1',
  projectId: 'project-1',
  kind: 'created',
  fromStatus: null,
  toStatus: null,
  summary: 'Created',
  at: TIMESTAMP,
  updatedAt: TIMESTAMP,
});

export const createConversation = defineFactory<Conversation>({
  id: 'conversation-1',
  homeId: 'home-1',
  projectId: null,
  title: null,
  messages: [],
  proposal: null,
  suggestedReplies: [],
  analysisProvider: 'rule_based',
  updatedAt: TIMESTAMP,
});

export const createEstimateBasis = defineFactory<Estimate['basis']>({
  purchasePrice: 400_000,
  purchaseDate: '2020-06-01',
  marketFactor: 1.25,
  marketSource: 'state_index',
  marketState: 'Oregon',
  isMarketFactorCapped: false,
  investedComplete: 0,
  openHighPriorityCostMid: 0,
});

export const createEstimate = defineFactory<Estimate>({
  id: 'estimate-1',
  homeId: 'home-1',
  asOf: '2027-03-01',
  low: 460_000,
  mid: 500_000,
  high: 540_000,
  marketChange: 100_000,
  investedValue: 0,
  basis: createEstimateBasis(),
  analysisProvider: 'rule_based',
  updatedAt: TIMESTAMP,
});

export const createPdfFile = defineFactory<LocalFile>({
  uri: 'file:///picker/quote.pdf',
  name: 'Roof quote.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 2048,
});

export const createPhotoFile = defineFactory<LocalFile>({
  uri: 'file:///picker/photo.jpg',
  name: 'IMG_0412.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 4096,
});
