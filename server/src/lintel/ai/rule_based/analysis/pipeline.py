"""The stages that turn a report's pages into findings."""

from collections.abc import Sequence

from lintel.ai.catalog.similarity import load_similarity_index
from lintel.ai.rule_based.analysis.classification import select_findings
from lintel.ai.rule_based.analysis.color_legend import read_color_ratings
from lintel.ai.rule_based.analysis.description import describe_finding
from lintel.ai.rule_based.analysis.merging import merge_repeats
from lintel.ai.rule_based.analysis.narratives import split_narratives
from lintel.ai.rule_based.analysis.relevance import is_about_home
from lintel.ai.rule_based.analysis.segmentation import segment_pages
from lintel.ai.rule_based.analysis.sentences import train_classifier
from lintel.ai.schemas import FindingDraft
from lintel.extraction.models import Page
from lintel.extraction.running_headers import drop_running_headers


def extract_findings(pages: Sequence[Page]) -> list[FindingDraft]:
    blocks = segment_pages(drop_running_headers(pages))
    groups = merge_repeats(split_narratives(select_findings(blocks)))
    color_ratings = read_color_ratings(blocks, [group[0] for group in groups])
    findings = [describe_finding(group, color_ratings.get(group[0])) for group in groups]
    return findings if is_about_home(pages, findings) else []


def preload_analysis() -> None:
    """Do the one-time work that the process's first report would otherwise wait for."""
    train_classifier()
    load_similarity_index()
