"""The columns of the export's CSV files."""

from collections.abc import Mapping
from uuid import UUID

from lintel.exports.archive.csv_format import format_csv
from lintel.exports.archive.records import HomeRecords


class TableFormatter:
    def __init__(self, records: HomeRecords, document_paths: Mapping[UUID, str]) -> None:
        self._records = records
        self._document_paths = document_paths
        self._project_titles = {project.id: project.title for project in records.projects}

    def format_tables(self) -> dict[str, bytes]:
        """Return the content of each CSV file, by file name."""
        return {
            "home.csv": self._format_home(),
            "projects.csv": self._format_projects(),
            "expenses.csv": self._format_expenses(),
            "findings.csv": self._format_findings(),
            "history.csv": self._format_history(),
            "estimates.csv": self._format_estimates(),
            "documents.csv": self._format_documents(),
        }

    def _get_project_title(self, project_id: UUID | None) -> str | None:
        return self._project_titles.get(project_id) if project_id else None

    def _get_document_path(self, document_id: UUID | None) -> str | None:
        return self._document_paths.get(document_id) if document_id else None

    def _format_home(self) -> bytes:
        return format_csv(
            [self._records.home],
            {
                "Nickname": lambda home: home.nickname,
                "Year built": lambda home: home.year_built,
                "Square feet": lambda home: home.sqft,
                "Purchase price": lambda home: home.purchase_price,
                "Purchase date": lambda home: home.purchase_date,
            },
        )

    def _format_projects(self) -> bytes:
        return format_csv(
            self._records.projects,
            {
                "Title": lambda project: project.title,
                "Status": lambda project: project.status.label,
                "Priority": lambda project: project.priority.title(),
                "Category": lambda project: project.category,
                "Estimate low": lambda project: project.est_low,
                "Estimate high": lambda project: project.est_high,
                "Actual spend": lambda project: project.actual_spend,
                "Completed": lambda project: project.completed_at,
                "Notes": lambda project: project.notes,
                "Created (UTC)": lambda project: project.created_at,
                "Project ID": lambda project: project.id,
            },
        )

    def _format_expenses(self) -> bytes:
        return format_csv(
            self._records.expenses,
            {
                "Date": lambda expense: expense.date,
                "Project": lambda expense: self._get_project_title(expense.project_id),
                "Amount": lambda expense: expense.amount,
                "Vendor": lambda expense: expense.vendor,
                "Description": lambda expense: expense.description,
                "Receipt": lambda expense: self._get_document_path(expense.document_id),
                "Project ID": lambda expense: expense.project_id,
            },
        )

    def _format_findings(self) -> bytes:
        inspection_dates = {report.id: report.inspection_date for report in self._records.reports}
        return format_csv(
            self._records.findings,
            {
                "Title": lambda finding: finding.title,
                "Priority": lambda finding: finding.priority.title(),
                "Trade": lambda finding: finding.trade,
                "Location": lambda finding: finding.location,
                "Cost low": lambda finding: finding.cost_low,
                "Cost high": lambda finding: finding.cost_high,
                "Dismissed": lambda finding: finding.is_dismissed,
                "Explanation": lambda finding: finding.explanation,
                "Quote": lambda finding: finding.evidence_quote,
                "Page": lambda finding: finding.evidence_page,
                "Inspection date": lambda finding: inspection_dates.get(finding.report_id),
                "Project": lambda finding: self._get_project_title(finding.project_id),
                "Project ID": lambda finding: finding.project_id,
            },
        )

    def _format_history(self) -> bytes:
        return format_csv(
            self._records.history_events,
            {
                "Time (UTC)": lambda event: event.at,
                "Project": lambda event: self._get_project_title(event.project_id),
                "Event": lambda event: event.kind.replace("_", " ").capitalize(),
                "From status": lambda event: event.from_status and event.from_status.label,
                "To status": lambda event: event.to_status and event.to_status.label,
                "Summary": lambda event: event.summary,
                "Project ID": lambda event: event.project_id,
            },
        )

    def _format_estimates(self) -> bytes:
        return format_csv(
            self._records.estimates,
            {
                "As of": lambda estimate: estimate.as_of,
                "Low": lambda estimate: estimate.low,
                "High": lambda estimate: estimate.high,
                "Purchase price": lambda estimate: estimate.basis["purchase_price"],
                "Market factor": lambda estimate: estimate.basis["market_factor"],
                "Total invested": lambda estimate: estimate.basis["invested_complete"],
                "Open repairs": lambda estimate: estimate.basis["open_high_priority_cost_mid"],
            },
        )

    def _format_documents(self) -> bytes:
        return format_csv(
            self._records.documents,
            {
                "Name": lambda document: document.name,
                "Type": lambda document: document.type.title(),
                "File": lambda document: self._get_document_path(document.id),
                "Uploaded (UTC)": lambda document: document.uploaded_at,
                "Project": lambda document: self._get_project_title(document.project_id),
                "Project ID": lambda document: document.project_id,
            },
        )
