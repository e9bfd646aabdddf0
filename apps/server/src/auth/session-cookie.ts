import { SECOND_MS } from '@planner/core/time/durations';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { HttpDependencies } from '../http/http-dependencies.ts';
import { HttpError } from '../http/http-error.ts';
import { SESSION_LIFETIME_MS } from './sessions.ts';

function describeCookie({ publicUrl }: HttpDependencies) {
  const secure = publicUrl.startsWith('https:');
  return {
    // The prefix stops another subdomain from setting the cookie. Browsers accept it only with Secure.
    name: secure ? '__Host-planner-session' : 'planner-session',
    options: { httpOnly: true, sameSite: 'lax', path: '/', secure } as const,
  };
}

export function readSessionCookie(context: HttpDependencies, request: FastifyRequest): string | undefined {
  return request.cookies[describeCookie(context).name];
}

export function setSessionCookie(context: HttpDependencies, reply: FastifyReply, token: string): void {
  const { name, options } = describeCookie(context);
  reply.setCookie(name, token, { ...options, maxAge: SESSION_LIFETIME_MS / SECOND_MS });
}

export function clearSessionCookie(context: HttpDependencies, reply: FastifyReply): void {
  const { name, options } = describeCookie(context);
  reply.clearCookie(name, options);
}

/** Refuses a request from a page that is not the web client. Browsers omit Origin only from plain reads. */
export function assertWebOrigin({ webOrigins }: HttpDependencies, { headers, method }: FastifyRequest): void {
  const isPlainRead = (method === 'GET' || method === 'HEAD') && headers.upgrade === undefined;
  const isAllowed = headers.origin === undefined ? isPlainRead : webOrigins.includes(headers.origin);
  if (!isAllowed) {
    throw new HttpError(403, 'originRefused', 'The Origin header must be the origin of the web client');
  }
}
