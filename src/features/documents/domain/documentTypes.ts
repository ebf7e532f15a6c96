import BookOpen from 'lucide-react-native/icons/book-open';
import File from 'lucide-react-native/icons/file';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Receipt from 'lucide-react-native/icons/receipt';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stamp from 'lucide-react-native/icons/stamp';
import type { DocumentType } from '../../../shared/api/types';
import { listOptions, type Presentation } from '../../../shared/ui';

export const DOCUMENT_TYPES: Record<DocumentType, Presentation> = {
  receipt: { label: 'Receipt', tone: 'primary', icon: Receipt },
  quote: { label: 'Quote', tone: 'accent', icon: FileText },
  photo: { label: 'Photo', tone: 'success', icon: Image },
  warranty: { label: 'Warranty', tone: 'caution', icon: ShieldCheck },
  permit: { label: 'Permit', tone: 'warning', icon: Stamp },
  manual: { label: 'Manual', tone: 'accent', icon: BookOpen },
  inspection: { label: 'Inspection', tone: 'primary', icon: FileSearch },
  other: { label: 'Other', tone: 'neutral', icon: File },
};

export const DOCUMENT_TYPE_OPTIONS = listOptions(DOCUMENT_TYPES);
