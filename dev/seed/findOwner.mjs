export const findOwner = (members, lead) => members.find(({id}) => id === lead.ownerId);
