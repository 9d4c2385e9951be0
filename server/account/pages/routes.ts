import formBody from '@fastify/formbody'
import { language as knownLanguage, type Language } from '@nabda/core/contract/account'
import type { FastifyInstance, FastifyRequest, RouteHandlerMethod } from 'fastify'
import { z } from 'zod'
import type { Context } from '../../context'
import { textIn } from '../../text/translate'
import { showStudioInfo } from '../texts'
import { addressPage } from './deletionPages'
import { nextDeletionPage } from './deletionSteps'
import { layOutPage, type Page, type PageName, pagePaths, privacyPage, type Visit } from './page'

type MakePage = (visit: Visit, body: unknown) => Page | Promise<Page>

const chosenLanguage = z.object({ lang: knownLanguage })

function languageOf({ query, headers }: FastifyRequest): Language {
  const browsers = /^ar\b/i.test(headers['accept-language'] ?? '') ? 'ar' : 'en'
  return chosenLanguage.safeParse(query).data?.lang ?? browsers
}

function handlerFor(ctx: Context, name: PageName, makePage: MakePage): RouteHandlerMethod {
  return async (request, reply) => {
    const language = languageOf(request)
    const studio = await showStudioInfo(ctx)
    const visit = { ...ctx, networkAddress: request.ip, language, t: textIn(language), studio }
    const page = await makePage(visit, request.body)
    const html = layOutPage(visit, name, page)
    return reply
      .code(page.status ?? 200)
      .type('text/html; charset=utf-8')
      .send(html)
  }
}

/** The two web pages that the app stores ask for. */
export async function servePages(app: FastifyInstance, ctx: Context): Promise<void> {
  await app.register(formBody, { bodyLimit: 4096 })
  app.get(pagePaths.privacy, handlerFor(ctx, 'privacy', privacyPage))
  app.get(
    pagePaths.deletion,
    handlerFor(ctx, 'deletion', (visit) => addressPage(visit)),
  )
  app.post(pagePaths.deletion, handlerFor(ctx, 'deletion', nextDeletionPage))
}
