import { emptyRequestSchema } from '@/domain/schemas/fields';
import { ROLES } from '@/domain/types';

import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { loadDocument } from '../common/documents';

export const getSyncContext = defineCallable<'getSyncContext'>({
  roles: ROLES,
  schema: emptyRequestSchema,
  async handleRequest(_input, { user, companyId }) {
    const company = await loadDocument(firestore, 'companies', companyId);
    return { user, company, serverTime: Date.now() };
  },
});
