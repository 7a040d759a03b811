import type { WriteDefinitions } from '../writeDefinition';

export const messageWrites: WriteDefinitions = {
  messages: {
    area: 'messages',
    describeWrite: ({ text }) => ({ title: 'Message', subtitle: text }),
    predictFields: (_, { origin }) => ({ authorId: origin.userId, at: origin.createdAt }),
    getReferences: ({ parentType, parentId }) => [
      { entity: parentType === 'scaffold' ? 'scaffolds' : 'requisitions', id: parentId },
    ],
  },
};
