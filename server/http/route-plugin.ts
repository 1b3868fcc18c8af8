import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Context } from '../context';

export type RoutePlugin = FastifyPluginAsyncZod<{ context: Context }>;
