import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

export const Media = sequelize.define(
  'Media',
  {
    teamId: {type: DataTypes.UUID, primaryKey: true},
    id: {type: DataTypes.UUID, primaryKey: true},
    // Null for team media: documents, logos and start images.
    leadId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    mimeType: DataTypes.TEXT,
    sizeBytes: DataTypes.INTEGER,
    // Names the files. Each upload attempt has its own, so no attempt overwrites a stored file.
    fileId: DataTypes.UUID,
    hasThumbnail: DataTypes.BOOLEAN,
    // The file was found absent or damaged, so devices are asked for their copies.
    isMissing: {type: DataTypes.BOOLEAN, defaultValue: false},
    // Team media is deleted after this time unless the team configuration references it.
    retainUntil: DataTypes.DATE,
    createdAt: {type: DataTypes.DATE, defaultValue: DataTypes.NOW},
  },
  {tableName: 'media'},
);
