import * as apiTokens from '../services/feed/apiTokens.js';
import {readFeedPage} from '../services/feed/readFeedPage.js';
import {parseLine} from '../validation/fields.js';

export async function listApiTokens(req, res) {
  res.json({tokens: await apiTokens.listApiTokens(req.member.teamId)});
}

export async function createApiToken(req, res) {
  res
    .status(201)
    .json(await apiTokens.createApiToken(req.member, parseLine('name', req.body.name)));
}

export async function revokeApiToken(req, res) {
  await apiTokens.revokeApiToken(req.member.teamId, req.params.id);
  res.status(204).end();
}

export async function readFeed(req, res) {
  res.json(await readFeedPage(req.feedTeamId, req.query.cursor));
}
