import type { components } from './schema';

export type Schemas = components['schemas'];

export type Conversation = Schemas['ConversationRead'];
export type Document = Schemas['DocumentRead'];
export type DocumentType = Schemas['DocumentType'];
export type Estimate = Schemas['EstimateRead'];
export type Expense = Schemas['ExpenseRead'];
export type Finding = Schemas['FindingRead'];
export type HistoryEvent = Schemas['HistoryEventRead'];
export type Home = Schemas['HomeRead'];
export type Priority = Schemas['Priority'];
export type Project = Schemas['ProjectRead'];
export type ProjectStatus = Schemas['ProjectStatus'];
export type Report = Schemas['ReportRead'];
export type SessionResponse = Schemas['SessionRead'];
export type Trade = Schemas['Trade'];
export type User = Schemas['UserRead'];
