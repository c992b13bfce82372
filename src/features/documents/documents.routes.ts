import type { ScreenRoute } from '@/domains/routes/screen-route';
import { DocumentScreen } from './screens/document.screen';
import { DocumentUploadScreen } from './screens/document-upload.screen';
import { DocumentsScreen } from './screens/documents.screen';
import { OfflineDocumentsScreen } from './screens/offline-documents.screen';

export const documentsRoutes: ScreenRoute[] = [
  { name: 'Documents', component: DocumentsScreen, access: 'member', path: 'documents' },
  { name: 'OfflineDocuments', component: OfflineDocumentsScreen, access: 'member', path: 'documents/offline' },
  { name: 'DocumentUpload', component: DocumentUploadScreen, access: 'manager', path: 'documents/upload' },
  { name: 'Document', component: DocumentScreen, access: 'member', path: 'documents/:documentId' },
];
