import type { Language } from '@musarok/domain/language'
import type { Analysis, Digest, Lead } from '@musarok/domain/reports/analysis'
import type { Finding } from '@musarok/domain/reports/finding'
import { documentCount, type ReportBody, type ReportSummary } from '@musarok/domain/reports/report'
import { wordFinding } from '@musarok/domain/reports/wording'
import { difference, maxBy, uniq, uniqBy } from 'es-toolkit'
import { addCounts, addKinds } from './counts'
import { paceOf } from './pace'

const HEADLINES = 3
/** A finding lighter than this does not displace a second one of a weightier type. */
const NOTABLE_WEIGHT = 45

const byWeight = (a: Finding, b: Finding): number => b.weight - a.weight

/** The weightiest of each type come first, so that three silent sites do not hide all else. */
function headlinesOf(sorted: Finding[]): Finding[] {
  const notable = sorted.filter(({ weight }) => weight >= NOTABLE_WEIGHT)
  return uniq([...uniqBy(notable, ({ type }) => type), ...sorted])
    .slice(0, HEADLINES)
    .sort(byWeight)
}

/** A kind that rises in the whole organisation is not said again for each site. */
function withoutRepeats(shared: Finding[], ofSites: Finding[]): Finding[] {
  const rising = shared.flatMap((finding) => (finding.type === 'rising' ? finding.kind : []))
  return [
    ...shared,
    ...ofSites.filter((finding) => finding.type !== 'rising' || !rising.includes(finding.kind)),
  ]
}

/** The report for a reader of those sites, or of all. It tells nothing of any other site. */
export function viewOf(analysis: Analysis, siteIds?: string[]): ReportBody {
  const { organizationName, cadence, start, end, through, daysOff } = analysis
  const sites = analysis.sites.filter(({ id }) => siteIds?.includes(id) ?? true)
  const seesAll = sites.length === analysis.sites.length
  const findings = withoutRepeats(
    seesAll ? analysis.findings : [],
    sites.flatMap((site) => site.findings)
  ).sort(byWeight)
  const headlines = headlinesOf(findings)
  const before = addCounts(sites.map((site) => site.before))

  return {
    organizationName,
    cadence,
    start,
    end,
    through,
    daysOff,
    headlines,
    findings: difference(findings, headlines),
    counts: addCounts(sites.map((site) => site.counts)),
    before: documentCount(before) > 0 ? before : null,
    kinds: addKinds(sites.flatMap((site) => site.kinds)),
    sites: sites
      .map(({ id, name, counts, metOn, missedOn }) => ({ id, name, counts, metOn, missedOn }))
      .sort((a, b) => b.counts.missedDays - a.counts.missedDays),
    training: paceOf(analysis, siteIds),
  }
}

export function digestOf(analysis: Analysis): Digest {
  function leadOf(findings: Finding[]): Lead {
    const finding = maxBy(findings, ({ weight }) => weight)
    if (!finding) return null
    const titleIn = (language: Language): string => {
      const { title } = wordFinding(finding, analysis.cadence, language)
      return finding.siteName ? `${finding.siteName}: ${title}` : title
    }
    return { weight: finding.weight, title: { ko: titleIn('ko'), en: titleIn('en') } }
  }
  return {
    lead: leadOf(viewOf(analysis).headlines),
    sites: analysis.sites.map(({ id, counts, findings }) => ({
      id,
      counts,
      lead: leadOf(findings),
    })),
  }
}

export function summaryOf(
  digest: Digest,
  siteIds?: string[]
): Pick<ReportSummary, 'counts' | 'headline'> {
  const sites = digest.sites.filter(({ id }) => siteIds?.includes(id) ?? true)
  const leads = sites.flatMap(({ lead }) => lead ?? [])
  const lead =
    sites.length === digest.sites.length ? digest.lead : maxBy(leads, ({ weight }) => weight)
  return { counts: addCounts(sites.map((site) => site.counts)), headline: lead?.title ?? null }
}
